import { useSignOut } from '../../components/use-sign-out';
import { Button } from '../../ui/button';

export function SignOutButton() {
  const { ask, sheet } = useSignOut();
  return (
    <>
      <Button kind="plain" compact label="Sign out" onPress={ask} />
      {sheet}
    </>
  );
}
