import type { ShiftResult } from '@forecount/offline-store';
import { Avatar, ListRow } from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CashDifferenceBadge } from '@/components/CashDifferenceBadge';
import { useFormatters } from '@/formatting/useFormatters';
import { useUserName } from '@/workspace/useUserName';

import type { CurrencyReport } from '../models/currencyReport';
import { listPersonResults } from '../models/personResults';
import { DaySheet } from './DaySheet';
import { PreviewCard } from './PreviewCard';

interface PersonCardProps {
  report: CurrencyReport;
  shifts: ShiftResult[];
}

/** Over or short per person. A row opens that person's shifts. */
export function PersonCard({ report, shifts }: PersonCardProps): ReactNode {
  const { t } = useTranslation('reports');
  const { formatAmount } = useFormatters();
  const getUserName = useUserName();
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const { currency } = report;
  const people = listPersonResults(shifts);
  const selectedPerson = people.find(({ userId }) => userId === selectedUserId);

  function renderBadge({ shortage }: { shortage: number }): ReactNode {
    return <CashDifferenceBadge shortage={shortage} currency={currency} />;
  }

  const shiftRows = selectedPerson?.shifts.map((shift) => ({
    ...shift,
    description: t('cash.shift', { number: shift.shiftNumber }),
    details:
      shift.shortage === 0
        ? undefined
        : t('cash.shiftTerms', {
            expected: formatAmount(shift.cashExpected, currency),
            counted: formatAmount(shift.cashCounted, currency),
          }),
  }));

  return (
    <PreviewCard
      divided
      section="people"
      title={t('cash.byPerson')}
      rows={people}
      getKey={(person) => person.userId}
      renderRow={(person) => (
        <ListRow
          leading={<Avatar name={getUserName(person.userId)} />}
          title={getUserName(person.userId)}
          subtitle={t(
            person.shortShiftCount > 0
              ? 'cash.shortShiftCount'
              : 'cash.shiftCount',
            {
              count: person.shifts.length,
              shortCount: person.shortShiftCount,
            },
          )}
          trailing={renderBadge(person)}
          onPress={() => setSelectedUserId(person.userId)}
        />
      )}
    >
      {shiftRows && (
        <DaySheet
          report={report}
          title={getUserName(selectedUserId)}
          rows={shiftRows}
          renderValue={renderBadge}
          onClose={() => setSelectedUserId(null)}
        />
      )}
    </PreviewCard>
  );
}
