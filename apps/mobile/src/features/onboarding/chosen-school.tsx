import type { Institution } from '@coursemate/contract';
import { radius, space } from '@coursemate/design';
import { describeSchool } from '../../components/profile-form/school-search';
import { Button } from '../../ui/button';
import { School } from '../../ui/glyphs';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { themed } from '../../ui/theme';

export function cannotVerifyYet({ name }: Institution): string {
  return `We do not know a student email address for ${name}, and for now a school email is the only way to verify. You can keep your profile here, but you cannot post or chat yet.`;
}

export function ChosenSchool({ school, onChange }: { school: Institution; onChange: () => void }) {
  const styles = useStyles();
  return (
    <>
      <Inline gap="md" style={styles.school}>
        <Icon glyph={School} size="lg" color="action" />
        <Stack grow gap="xxs">
          <Text variant="heading">{school.name}</Text>
          <Text variant="detail" color="textMuted">
            {describeSchool(school)}
          </Text>
        </Stack>
      </Inline>
      {school.emailDomains.length === 0 && <Notice>{cannotVerifyYet(school)}</Notice>}
      <Button kind="plain" label="Choose another school" onPress={onChange} />
    </>
  );
}

const useStyles = themed((colors) => ({
  school: { padding: space.lg, borderRadius: radius.md, backgroundColor: colors.actionSoft },
}));
