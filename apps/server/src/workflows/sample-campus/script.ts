import type { Audience } from '@coursemate/contract';
import type { Handle } from './cast.ts';

/** Oldest first. */
export const POSTS: [minutesAgo: number, author: Handle, audience: Audience, text: string][] = [
  [
    4300,
    'osas',
    'public',
    'Final-year people: back up your project today. Email it to yourself. My laptop taught me this the hard way.',
  ],
  [
    3900,
    'ada',
    'public',
    'Hello, everyone! 200 level Computer Science at UNN. I am looking for two people to work through data structures with on Saturdays.',
  ],
  [
    3300,
    'ekaette',
    'network',
    'Depreciation finally made sense when I tried it on my own sewing machine. ₦180,000, five years, ₦30,000 scrap value. That is ₦30,000 a year, straight line.',
  ],
  [
    2800,
    'hauwa',
    'public',
    'How I remember the elements of a contract: offer, acceptance, consideration, intention, capacity. Then I find one case for each and tell it like gist.',
  ],
  [
    2100,
    'terver',
    'public',
    'Is it normal to have three lectures in three buildings with zero minutes in between? Asking for my legs.',
  ],
  [
    1700,
    'tunde',
    'public',
    'SIWES tips, from someone who sent 23 letters:\n\n1. Start two months early.\n2. Go in person if you can.\n3. Fill your logbook every day, not the night before.\n\nSmall workshops let you touch the machines. Big firms mostly let you watch.',
  ],
  [
    1400,
    'ngozi',
    'network',
    'Light has been out since morning, so I revised pharmacokinetics by teaching it to my roommate. She studies History. She now knows what a half-life is.',
  ],
  [
    900,
    'emeka',
    'network',
    'COS 201 people: the test covers everything up to linked lists. The lecturer says past questions are a guide, not a promise.',
  ],
  [
    420,
    'ada',
    'network',
    'Spent two hours on a bug. It was = instead of ==. I am going to buy okpa and think about my life 😅',
  ],
  [
    190,
    'hauwa',
    'network',
    'We won our first moot! Na gode to everyone who listened to me practise the same opening eleven times.',
  ],
  [
    55,
    'tunde',
    'network',
    'Ẹ kú iṣẹ́ o! Who has a clear way to explain entropy? Everything I read says "disorder" and then runs away.',
  ],
  [
    12,
    'emeka',
    'network',
    'Venue change: tomorrow’s 8 am MTH 211 is now in the New Science Lecture Theatre. Please tell someone who has no data.',
  ],
];

export const MESSAGES: [minutesAgo: number, from: Handle, to: Handle, text: string][] = [
  [1500, 'ada', 'tunde', 'Your SIWES list saved me. Did you use a template for the letters?'],
  [
    1490,
    'tunde',
    'ada',
    'One page, three paragraphs. Say what you can already do, not what you hope to learn.',
  ],
  [1485, 'ada', 'tunde', 'Thank you! Writing mine tonight.'],
  [300, 'ngozi', 'ada', 'Are you going to the library later? Please keep a seat near a socket 🙏'],
  [290, 'ada', 'ngozi', 'Second floor, by the window. Come before 4.'],
  [40, 'ada', 'emeka', 'Is the Saturday study group still holding?'],
  [9, 'emeka', 'ada', 'Yes o. 10 am, same place.'],
  [8, 'emeka', 'ada', 'Bring your notes on stacks and queues, mine got wet.'],
];
