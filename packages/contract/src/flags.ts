import * as z from 'zod';
import bundled from './flags.json' with { type: 'json' };

export const Flags = z.object({
  assistant_enabled: z.boolean(),
  quiz_posts_enabled: z.boolean(),
});
export type Flags = z.infer<typeof Flags>;

export const BUNDLED_FLAGS: Flags = bundled;
