import type { ReactNode } from 'react';
import type { PreviewPhone } from './preview-phone';

const OUTCOMES = ['paid', 'pending', 'cancelled', 'failed'] as const;

/** The phone's store account. */
export function BillingControls({ phone }: { phone: PreviewPhone }): ReactNode {
  const { billing } = phone.ports;

  function button(label: string, change: () => void): ReactNode {
    function onClick(): void {
      change();
      void phone.app.subscriptions.retry();
    }
    return <button onClick={onClick}>{label}</button>;
  }

  return (
    <div className="controls">
      <select
        aria-label="Next purchase"
        onChange={({ target }) => (billing.nextOutcome = OUTCOMES[target.selectedIndex] ?? 'paid')}
      >
        {OUTCOMES.map((outcome) => (
          <option key={outcome}>Next purchase: {outcome}</option>
        ))}
      </select>
      {billing.nextOutcome === 'pending' &&
        button('Approve', () => billing.charge('homeport.monthly'))}
      {billing.owned() && (
        <>
          {button('Active', () => billing.setStatus('active'))}
          {button('Grace', () => billing.setStatus('grace'))}
          {button('Expired', () => billing.setStatus('expired'))}
          {button('Stop renewing', billing.cancelRenewal)}
        </>
      )}
    </div>
  );
}
