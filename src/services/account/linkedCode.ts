import { codeOfInviteLink } from '../../../domain/inviteCode';
import { launchLink } from '../../device/launchLink';

let code = codeOfInviteLink(launchLink.fragment);

/** The code of the invite link that opened the app; only the first caller gets it. */
export function takeLinkedCode(): string | null {
  const taken = code;
  code = null;
  return taken;
}
