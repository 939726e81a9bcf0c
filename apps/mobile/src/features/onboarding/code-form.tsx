import { EMAIL_CODE, routes, type CodeState } from '@coursemate/contract';
import { observer } from 'mobx-react-lite';
import { useAccount, useApp } from '../../components/app-context';
import { FormCode } from '../../components/form/fields';
import { SubmitButton } from '../../components/form/submit-button';
import { useCommandForm } from '../../components/form/use-command-form';
import { useNavigator } from '../../components/routes';
import { tickingNow } from '../../components/ticking-now';
import { clockTime } from '../../components/time';
import { useCommand } from '../../components/use-command';
import { Button } from '../../ui/button';
import { Clock } from '../../ui/glyphs';
import { Intro } from '../../ui/intro';
import { Notice } from '../../ui/notice';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';

/** What to say of the code's state. The reply to a wrong code has already given the tries left. */
function standing(
  { lockedUntil, attemptsLeft, expiresAt }: CodeState,
  now: number,
  wasJustTold: boolean,
) {
  if (lockedUntil && Date.parse(lockedUntil) > now) {
    return `No tries left. You can try again at ${clockTime(lockedUntil)} WAT.`;
  }
  if (expiresAt && Date.parse(expiresAt) < now) return 'That code has expired. Send a new one.';
  if (wasJustTold || attemptsLeft === 0 || attemptsLeft === EMAIL_CODE.attempts) return undefined;
  return `You have ${attemptsLeft} ${attemptsLeft === 1 ? 'try' : 'tries'} left.`;
}

export const CodeForm = observer(function CodeForm({
  email,
  state,
}: {
  email: string;
  state: CodeState;
}) {
  const { online } = useApp();
  const { verification } = useAccount();
  const navigation = useNavigator();
  const toast = useToast();
  const resending = useCommand();
  const { form, control, ...submission } = useCommandForm({
    schema: routes.confirmSchoolEmail.body,
    defaultValues: { code: '' },
    command: ({ code }) => verification.confirm(code),
  });
  const note = standing(state, tickingNow(), form.formState.errors.code !== undefined);

  async function resend() {
    await verification.sendCode(email);
    form.reset();
    toast('A new code is on its way.');
  }

  return (
    <>
      <Intro title="Enter your code">
        We sent it to <Text variant="label">{email}</Text>. School mail can be slow, so give it a
        few minutes and look in spam too.
      </Intro>
      <FormCode
        control={control}
        name="code"
        hint={`A code works for ${EMAIL_CODE.lifeMinutes} minutes.`}
        onSubmitEditing={submission.submit}
      />
      {note && <Notice glyph={Clock}>{note}</Notice>}
      <SubmitButton label="Verify" submission={submission} />
      <Inline wrap style={{ justifyContent: 'space-evenly' }}>
        <Button
          kind="plain"
          compact
          label="Send a new code"
          busy={resending.busy}
          disabled={!online}
          onPress={() => resending.run(resend)}
        />
        <Button
          kind="plain"
          compact
          label="Change address"
          onPress={() => navigation.navigate('SchoolEmail')}
        />
      </Inline>
    </>
  );
});
