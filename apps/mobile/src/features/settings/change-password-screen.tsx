import { routes } from '@coursemate/contract';
import { useAccount } from '../../components/app-context';
import { FormPassword } from '../../components/form/fields';
import { SubmitButton } from '../../components/form/submit-button';
import { useCommandForm } from '../../components/form/use-command-form';
import { SAVE_LATER } from '../../components/offline-banner';
import type { ScreenProps } from '../../components/routes';
import { Screen } from '../../components/screen';
import { ScrollBody } from '../../ui/frame';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { security } = useAccount();
  const toast = useToast();
  const { form, control, ...submission } = useCommandForm({
    schema: routes.changePassword.body,
    defaultValues: { currentPassword: '', newPassword: '' },
    command: async (values) => {
      await security.changePassword(values);
      toast('Your password is changed.');
      navigation.goBack();
    },
  });

  return (
    <Screen title="Change password" offlineNote={SAVE_LATER}>
      <ScrollBody>
        <Text color="textMuted">
          You will stay signed in here, and be signed out everywhere else.
        </Text>
        <FormPassword
          control={control}
          name="currentPassword"
          label="Current password"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormPassword
          isNew
          control={control}
          name="newPassword"
          label="New password"
          enterKeyHint="done"
          onSubmitEditing={submission.submit}
        />
        <SubmitButton label="Save password" submission={submission} />
      </ScrollBody>
    </Screen>
  );
}
