import type { ReactNode } from 'react';
import { addSubscription } from '@/utils/navigation';
import { AppButton } from '../../button';
import { Message } from '../../notice/Message';

export function NoSubscriptions({ text }: { text: string }): ReactNode {
  return (
    <Message glyph="repeat" title="No subscriptions yet" text={text}>
      <AppButton label="Add subscription" glyph="add" onPress={addSubscription} />
    </Message>
  );
}
