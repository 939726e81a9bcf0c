import { useAccount } from '../../components/app-context';
import type { ScreenProps } from '../../components/routes';
import { Screen } from '../../components/screen';
import { ScrollBody } from '../../ui/frame';
import { SchoolEmailForm } from './school-email-form';

export const VERIFY_LATER = 'You can verify once you are back online.';

export function SchoolEmailScreen({ navigation }: ScreenProps<'SchoolEmail'>) {
  const school = useAccount().me.institution;
  return (
    <Screen title="Change school email" offlineNote={VERIFY_LATER}>
      <ScrollBody>
        {school && <SchoolEmailForm school={school} onSent={() => navigation.goBack()} />}
      </ScrollBody>
    </Screen>
  );
}
