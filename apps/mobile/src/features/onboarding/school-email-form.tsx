import { EMAIL_CODE, routes, schoolEmailProblem, type Institution } from '@coursemate/contract';
import { useAccount } from '../../components/app-context';
import { FormEmail } from '../../components/form/fields';
import { SubmitButton } from '../../components/form/submit-button';
import { useCommandForm } from '../../components/form/use-command-form';
import { Intro } from '../../ui/intro';

function addressAt(school: Institution) {
  return routes.sendSchoolEmailCode.body.superRefine(({ email }, context) => {
    const message = schoolEmailProblem(email, school);
    if (message) context.addIssue({ code: 'custom', path: ['email'], message });
  });
}

export function SchoolEmailForm({ school, onSent }: { school: Institution; onSent?: () => void }) {
  const { me, verification } = useAccount();
  const likely = [verification.code.value?.email, me.email].find(
    (email) => email && !schoolEmailProblem(email, school),
  );
  const { control, ...submission } = useCommandForm({
    schema: addressAt(school),
    defaultValues: { email: likely ?? '' },
    command: async ({ email }) => {
      await verification.sendCode(email);
      onSent?.();
    },
  });

  return (
    <>
      <Intro title="Show that you are a student">
        We will send a {EMAIL_CODE.digits}-digit code to your {school.shortName ?? school.name}{' '}
        email. Other students never see this address.
      </Intro>
      <FormEmail
        control={control}
        name="email"
        label="School email"
        hint={`It ends in ${school.emailDomains.join(' or ')}.`}
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label="Send code" submission={submission} />
    </>
  );
}
