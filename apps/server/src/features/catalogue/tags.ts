import type { Tags } from '@coursemate/contract';
import vocabulary from '../../../data/tags.json' with { type: 'json' };
import { fieldProblem } from '../../platform/problem.ts';

export const TAGS: Tags = vocabulary;

/** The tags as the vocabulary spells them, so that two students' tags compare exactly. */
export function requireKnownTags(kind: keyof Tags, tags: string[]): string[] {
  return tags.map((tag) => {
    const known = TAGS[kind].find((candidate) => candidate.toLowerCase() === tag.toLowerCase());
    if (!known) throw fieldProblem(kind, `“${tag}” is not on our list of ${kind}.`);
    return known;
  });
}

export const MAX_TAGS_OF_A_KIND = 128;

/** Profiles store these bits, so a new tag goes at the end of its list and none is ever moved. */
export function tagBits(kind: keyof Tags, tags: string[]): string {
  return TAGS[kind]
    .map((tag) => (tags.includes(tag) ? '1' : '0'))
    .join('')
    .padEnd(MAX_TAGS_OF_A_KIND, '0');
}
