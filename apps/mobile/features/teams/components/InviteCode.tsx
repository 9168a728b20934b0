import type { Role } from '@forecount/domain';
import { Banner, Button, Column, createStyles, Row, Text } from '@forecount/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getInviteLink } from '@/features/auth/inviteRoutes';
import { useServices } from '@/services/ServicesContext';
import { useOrganisationName } from '@/workspace/useMember';

interface InviteCodeProps {
  code: string;
  role: Role;
}

export function InviteCode({ code, role }: InviteCodeProps): ReactNode {
  const { t } = useTranslation(['teams', 'common']);
  const styles = useStyles();
  const { sharing } = useServices();
  const organisationName = useOrganisationName();
  const message = t('invites.shareMessage', {
    organisationName,
    role: t(`common:roles.${role}`),
    code,
    link: getInviteLink(code),
  });
  const copyMutation = useMutation({
    mutationFn: () => sharing.copyText(code),
  });
  const shareMutation = useMutation({
    mutationFn: () => sharing.shareMessage(message),
  });

  return (
    <Column gap="md">
      <Column align="center" gap="xs" style={styles.panel}>
        <Text
          testID="invite-code"
          aria-label={code.split('').join(' ')}
          variant="display"
          tone="accent"
          maxFontSizeMultiplier={1}
          selectable
          style={styles.code}
        >
          {code}
        </Text>
        <Text variant="small" align="center">
          {t('invites.codeHint')}
        </Text>
      </Column>
      <Row gap="sm" wrap>
        <Button
          variant="secondary"
          icon={copyMutation.isSuccess ? 'check' : 'content-copy'}
          label={
            copyMutation.isSuccess
              ? t('invites.copied')
              : t('common:actions.copy')
          }
          style={styles.button}
          onPress={() => copyMutation.mutate()}
        />
        <Button
          icon="export-variant"
          label={t('common:actions.share')}
          style={styles.button}
          onPress={() => shareMutation.mutate()}
        />
      </Row>
      {(copyMutation.isError || shareMutation.isError) && (
        <Banner tone="negative" title={t('common:errors.unknown')} />
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  panel: {
    backgroundColor: colors.tint,
    borderRadius: radius.card,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  // The largest size at which six wide letters fit a 360-point window.
  code: { fontSize: 40, letterSpacing: spacing.sm, lineHeight: 52 },
  button: { flexBasis: '40%', flexGrow: 1 },
}));
