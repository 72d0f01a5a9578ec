import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/molecules/Notice';

export function PrivacyNote(): ReactElement {
  return (
    <Notice
      icon={ShieldCheck}
      message="This photo confirms it’s you before a test with a face check. Only you and your institution’s admins can see it."
    />
  );
}
