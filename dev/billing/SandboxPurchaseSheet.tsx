import type {ReactElement} from 'react';
import {AppButton, AppText} from '../../src/components/shared';
import type {PlanOffer} from '../../src/platform';
import {PLAN_LABELS} from '../../src/utils/plans';
import {OverlaySheet} from '../overlay/OverlaySheet';

export type SandboxDecision = 'purchased' | 'refused';

interface SandboxPurchaseSheetProps {
  offer: PlanOffer;
  onClose(decision: SandboxDecision | null): void;
}

/** Stands in for the store's payment sheet. */
export function SandboxPurchaseSheet({
  offer,
  onClose,
}: SandboxPurchaseSheetProps): ReactElement {
  return (
    <OverlaySheet title="Sandbox store" onClose={() => onClose(null)}>
      <AppText variant="bodyStrong">
        Mintgauge {PLAN_LABELS[offer.plan]}, {offer.priceLabel} a month
      </AppText>
      <AppText variant="secondary" color="onSurfaceVariant">
        This is a test purchase. Nothing is charged.
      </AppText>
      <AppButton
        label="Complete purchase"
        onPress={() => onClose('purchased')}
      />
      <AppButton
        variant="dangerText"
        label="Refuse payment"
        onPress={() => onClose('refused')}
      />
    </OverlaySheet>
  );
}
