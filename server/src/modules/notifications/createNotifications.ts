import { notifications } from '../../db/schema/index.ts';
import type { NotificationTargetType } from '../../rules/enums.ts';
import type { MessageKey, MessageParamsByKey } from '../../rules/notificationMessages.ts';
import type { ServiceContext } from '../../runtime.ts';
import { renderMessage } from './messages.ts';

type Audience = 'everyone' | { teamId: string } | { staffIds: string[] };

export interface GeneratedMessage<TKey extends MessageKey> {
  messageKey: TKey;
  messageParams: MessageParamsByKey[TKey];
}

interface GeneratedNotification<TKey extends MessageKey> extends GeneratedMessage<TKey> {
  audience: Audience;
  target?: { type: NotificationTargetType; id: string };
}

function toAudienceColumns(
  audience: Audience,
): { audienceTeamId?: string; audienceStaffId?: string }[] {
  if (audience === 'everyone') return [{}];
  if ('teamId' in audience) return [{ audienceTeamId: audience.teamId }];
  return [...new Set(audience.staffIds)].map((staffId) => ({ audienceStaffId: staffId }));
}

/**
 * Writes generated notifications in the transaction of their cause, one row per listed staff
 * member, and delivers them after the commit. The context's actor, if any, is never a recipient.
 */
export async function createNotifications<TKey extends MessageKey>(
  context: ServiceContext & { actor?: { id: string } },
  ...generatedNotifications: GeneratedNotification<TKey>[]
): Promise<void> {
  const senderId = context.actor?.id ?? null;
  const rows = generatedNotifications.flatMap(({ messageKey, messageParams, audience, target }) =>
    toAudienceColumns(audience)
      .filter(({ audienceStaffId }) => audienceStaffId !== senderId)
      .map((audienceColumns) => ({
        ...audienceColumns,
        ...renderMessage(messageKey, messageParams),
        messageKey,
        messageParams,
        targetType: target?.type,
        targetId: target?.id,
        senderId,
        createdAt: context.now,
      })),
  );
  if (rows.length === 0) return;
  for (const notification of await context.db.insert(notifications).values(rows).returning()) {
    context.publishEvent({ type: 'notificationCreated', notification });
  }
}
