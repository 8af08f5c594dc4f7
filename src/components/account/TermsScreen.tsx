import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { TERMS_SECTIONS } from '@/lib/terms';

import { OperatorCard } from './OperatorCard';
import { PrivacyCards } from './PrivacyCards';
import { SectionsCard } from './SectionsCard';

/** Includes the privacy statement, because it is read before there is a Profile to find that in. */
export function TermsScreen(): ReactElement {
  return (
    <Screen title="Terms and privacy">
      <SectionsCard title="Terms of use" sections={TERMS_SECTIONS} />
      <PrivacyCards />
      <OperatorCard />
    </Screen>
  );
}
