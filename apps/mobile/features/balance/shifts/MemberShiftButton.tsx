import { sortByKey, type Membership } from '@forecount/domain';
import { Button, OptionPicker } from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserName } from '@/workspace/useUserName';

interface MemberShiftButtonProps {
  members: readonly Membership[];
  onSelect: (userId: string) => unknown;
}

/** Asks which of members a new shift is for. It renders nothing when members is empty. */
export function MemberShiftButton({
  members,
  onSelect,
}: MemberShiftButtonProps): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const getUserName = useUserName();
  const [isChoosing, setIsChoosing] = useState(false);
  const options = members.map(({ userId, role }) => ({
    value: userId,
    label: getUserName(userId),
    description: t(`common:roles.${role}`),
  }));

  if (options.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        variant="link"
        label={t('shifts.openForMember')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionPicker
          title={t('shifts.memberTitle')}
          options={sortByKey(options, ({ label }) => label)}
          value={null}
          onChange={onSelect}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
