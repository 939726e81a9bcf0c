import type { ProfileFields } from '@coursemate/contract';

const UNN = 'university-of-nigeria-nsukka';
const COMPUTING = { institutionId: UNN, faculty: 'Computing', courseName: 'Computer Science' };

/** Invented students. The first is the one whom a newcomer signs in as. */
export const STUDENTS = {
  ada: {
    ...COMPUTING,
    displayName: 'Adaeze Okafor',
    level: '200',
    interests: ['Coding', 'Afrobeats', 'Product design', 'Reading'],
    goals: ['Raise my CGPA', 'Land an internship'],
    learningStyle: 'practice',
    bio: 'Learning to build things that work on 2G. Ask me about recursion, then ask me again.',
  },
  emeka: {
    ...COMPUTING,
    displayName: 'Chukwuemeka Nwosu',
    level: '200',
    interests: ['Football', 'Student leadership', 'Coding'],
    goals: ['Lead on campus', 'Practise past questions'],
    learningStyle: 'listening',
    bio: 'Course rep. No, I do not know when the results are coming out.',
  },
  ngozi: {
    institutionId: UNN,
    faculty: 'Pharmacy',
    courseName: 'Pharmacy',
    displayName: 'Ngọzị Ụdọka',
    level: '400',
    interests: ['Public health', 'Baking', 'Gospel music'],
    goals: ['Pass professional exams', 'Tutor other students'],
    learningStyle: 'visual',
    bio: 'Flash cards by day, chin chin by night.',
  },
  tunde: {
    institutionId: 'university-of-lagos',
    faculty: 'Engineering and Technology',
    courseName: 'Mechanical Engineering',
    displayName: 'Babátúndé Ọláyínká',
    level: '400',
    interests: ['Robotics', 'Renewable energy', 'Chess', 'Football'],
    goals: ['Get a SIWES or IT placement', 'Win a scholarship'],
    learningStyle: 'practice',
    bio: 'I take things apart. Most of them go back together.',
  },
  hauwa: {
    institutionId: 'ahmadu-bello-university-zaria',
    faculty: 'Law',
    courseName: 'Law',
    displayName: 'Hauwa Ɗanjuma',
    level: '300',
    interests: ['Debate', 'Law and justice', 'African literature'],
    goals: ['Get into Law School', 'Speak with confidence'],
    learningStyle: 'reading',
    bio: 'Moot court on weekdays, novels on weekends.',
  },
  ekaette: {
    institutionId: 'yaba-college-of-technology-yaba',
    faculty: 'Administration and Management',
    courseName: 'Accountancy',
    displayName: 'Ekaette Bassey',
    level: 'HND1',
    interests: ['Entrepreneurship', 'Investing', 'Tailoring'],
    goals: ['Pass professional exams', 'Grow my side hustle'],
    learningStyle: 'practice',
    bio: 'My books balance and so do my hems.',
  },
  terver: {
    ...COMPUTING,
    displayName: 'Terver Iorkyaa',
    level: '100',
    interests: ['Gaming', 'Mathematics', 'Anime'],
    goals: ['Find a study partner', 'Learn a tech skill'],
    learningStyle: 'visual',
    bio: 'Fresher. Still looking for the lecture hall.',
  },
  osas: {
    institutionId: UNN,
    faculty: 'Social Sciences',
    courseName: 'Economics',
    displayName: 'Osasere Igbinedion',
    level: 'Final',
    interests: ['Data analysis', 'Economics', 'Podcasts'],
    goals: ['Finish my final-year project', 'Prepare for NYSC'],
    learningStyle: 'reading',
    bio: 'Chapter four is nearly done. It has been nearly done since March.',
  },
} satisfies Record<string, ProfileFields>;

export type Handle = keyof typeof STUDENTS;

export const CONNECTIONS: [Handle, Handle][] = [
  ['ada', 'emeka'],
  ['ada', 'ngozi'],
  ['tunde', 'ada'],
  ['hauwa', 'ada'],
  ['ada', 'ekaette'],
  ['emeka', 'terver'],
  ['emeka', 'osas'],
  ['ngozi', 'osas'],
  ['tunde', 'ekaette'],
];

export const WAITING_REQUESTS: [Handle, Handle][] = [['terver', 'ada']];
