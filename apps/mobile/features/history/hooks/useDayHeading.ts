import { type BalanceDetail, getBusinessDate } from '@forecount/domain';
import { useWidthClass } from '@forecount/ui';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { useUserName } from '@/workspace/useUserName';

interface DayHeading {
  title: string;
  subtitle: string;
}

export function useDayHeading({
  station,
  balance,
  businessDate,
}: BalanceDetail): DayHeading {
  const { t } = useTranslation(['history', 'common']);
  const { formatDateTitle, formatDate, formatTime } = useFormatters();
  const getUserName = useUserName();
  const today = useBusinessDate(station);
  const isCompact = useWidthClass() === 'compact';
  const isCurrentYear = businessDate.slice(0, 4) === today.slice(0, 4);

  function formatStatus(): string {
    if (!balance) {
      return t('common:balanceStatuses.not_started');
    }
    if (balance.status !== 'closed') {
      return t(`status.${balance.status}`);
    }
    if (balance.closedAt === null) {
      return t('common:balanceStatuses.closed');
    }
    const closingDate = getBusinessDate(
      new Date(balance.closedAt),
      station.timezone,
    );
    const closing = t(
      closingDate === businessDate ? 'status.closedAt' : 'status.closedOn',
      {
        date: formatDate(closingDate, 'dayMonth'),
        time: formatTime(balance.closedAt, station.timezone),
      },
    );
    const approval = balance.approvedBy
      ? t('status.approvedBy', { name: getUserName(balance.approvedBy) })
      : t('statuses.awaiting_approval');
    return [closing, approval].join(isCompact ? '\n' : ' · ');
  }

  return {
    title: formatDateTitle(businessDate, isCurrentYear ? 'long' : 'full'),
    subtitle: formatStatus(),
  };
}
