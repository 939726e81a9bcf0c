import { routes } from '@coursemate/contract';
import { useState } from 'react';
import { useAccount } from '../../components/app-context';
import { FormCode, FormEmail, FormPassword } from '../../components/form/fields';
import { SubmitButton } from '../../components/form/submit-button';
import { useCommandForm } from '../../components/form/use-command-form';
import { SAVE_LATER } from '../../components/offline-banner';
import { useNavigator } from '../../components/routes';
import { Screen } from '../../components/screen';
import { Button } from '../../ui/button';
import { ScrollBody } from '../../ui/frame';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';

export function SignInEmailScreen() {
  const { me, security } = useAccount();
  const [sentTo, setSentTo] = useState<string>();
  const { form, control, ...submission } = useCommandForm({
    schema: routes.sendSignInEmailCode.body,
    defaultValues: { email: me.emailConfirmed ? '' : me.email, password: '' },
    command: async (values) => {
      await security.sendEmailCode(values);
      setSentTo(values.email);
    },
  });

  return (
    <Screen title="Sign-in address" offlineNote={SAVE_LATER}>
      {sentTo ? (
        <ConfirmAddress email={sentTo} onStartAgain={() => setSentTo(undefined)} />
      ) : (
        <ScrollBody>
          <Text color="textMuted">
            You sign in with <Text variant="label">{me.email}</Text>.{' '}
            {me.emailConfirmed
              ? 'To change it, we will send a code to the new address.'
              : 'Confirm it with a code so that password reset links can go there, or enter another address.'}
          </Text>
          <FormEmail
            control={control}
            name="email"
            label={me.emailConfirmed ? 'New address' : 'Address'}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <FormPassword
            control={control}
            name="password"
            label="Your password"
            enterKeyHint="send"
            onSubmitEditing={submission.submit}
          />
          <SubmitButton label="Send code" submission={submission} />
        </ScrollBody>
      )}
    </Screen>
  );
}

function ConfirmAddress({ email, onStartAgain }: { email: string; onStartAgain: () => void }) {
  const { security } = useAccount();
  const navigation = useNavigator();
  const toast = useToast();
  const { control, ...submission } = useCommandForm({
    schema: routes.confirmSignInEmail.body,
    defaultValues: { code: '' },
    command: async ({ code }) => {
      await security.confirmEmail(code);
      toast('Your sign-in address is confirmed.');
      navigation.goBack();
    },
  });

  return (
    <ScrollBody>
      <Text color="textMuted">
        Enter the code that we sent to <Text variant="label">{email}</Text>.
      </Text>
      <FormCode control={control} name="code" onSubmitEditing={submission.submit} />
      <SubmitButton label="Confirm" submission={submission} />
      <Button
        kind="plain"
        compact
        label="Send again, or change the address"
        onPress={onStartAgain}
      />
    </ScrollBody>
  );
}
