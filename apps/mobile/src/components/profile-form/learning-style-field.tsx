import { LearningStyle, type ProfileFields } from '@coursemate/contract';
import { useController } from 'react-hook-form';
import { ChoiceGroup } from '../../ui/choice-group';
import { ChoiceRow } from '../../ui/choice-row';
import { BookOpen, Ear, Eye, PencilLine } from '../../ui/glyphs';

const STYLES = {
  visual: { label: 'Visual', detail: 'Diagrams, charts and tables', glyph: Eye },
  reading: { label: 'Reading', detail: 'Notes, handouts and textbooks', glyph: BookOpen },
  practice: { label: 'Practice', detail: 'Past questions and exercises', glyph: PencilLine },
  listening: { label: 'Listening', detail: 'Lectures and talking it through', glyph: Ear },
} satisfies Record<LearningStyle, object>;

export function LearningStyleField({ hideLabel }: { hideLabel?: boolean }) {
  const { field, fieldState } = useController<ProfileFields, 'learningStyle'>({
    name: 'learningStyle',
  });
  return (
    <ChoiceGroup label="Learning style" hideLabel={hideLabel} error={fieldState.error?.message}>
      {LearningStyle.options.map((style) => (
        <ChoiceRow
          key={style}
          {...STYLES[style]}
          checked={style === field.value}
          onPress={() => field.onChange(style)}
        />
      ))}
    </ChoiceGroup>
  );
}
