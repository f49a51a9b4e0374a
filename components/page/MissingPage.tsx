import type { ReactNode } from 'react';
import { goBack } from '@/utils/navigation';
import { AppButton } from '../button';
import { Message } from '../notice/Message';
import { Page } from '.';

export function MissingPage(): ReactNode {
  return (
    <Page title="Not found">
      <Message glyph="search" title="There is nothing here" text="It may have been deleted.">
        <AppButton label="Go back" onPress={goBack} />
      </Message>
    </Page>
  );
}
