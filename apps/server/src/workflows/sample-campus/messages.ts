import type { Handle } from './cast.ts';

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
