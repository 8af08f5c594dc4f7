import { useAction, type Action } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { verifySignInCode } from '@/services/api/auth';

export function useVerifyCode(email: string): Action<[code: string]> {
  const { publicClient, session } = useServices();
  return useAction(async (code: string) =>
    session.signIn(await verifySignInCode(publicClient, email, code)),
  );
}
