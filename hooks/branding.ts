import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { removeLogo, uploadLogo } from '@/lib/contract/branding';
import { logoSizeProblem } from '@/lib/domain/logo';
import { MINUTE } from '@/lib/domain/time';
import { pickImage } from '@/services/client/pick-image';
import { useOrgMutation, type OrgMutation } from './org-mutation';
import { putOrg } from './session';

const options = { quiet: true, changes: [], onSuccess: putOrg };

/** Opens the picker, and uploads what is chosen. */
export function useChooseLogo(): UseMutationResult<void, Error, void> {
  const upload = useOrgMutation(uploadLogo, { ...options, done: 'Logo saved' });
  return useMutation({
    async mutationFn() {
      const image = await pickImage();
      if (!image) return;
      const problem = logoSizeProblem(image.size);
      if (problem) throw new Error(problem);
      await upload.mutateAsync({ body: { data: await image.base64() }, timeoutMs: MINUTE });
    },
  });
}

export function useRemoveLogo(): OrgMutation<typeof removeLogo> {
  return useOrgMutation(removeLogo, { ...options, done: 'Logo removed' });
}
