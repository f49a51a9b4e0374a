import { useState, type ReactNode } from 'react';
import { useBook } from '@/context/book';
import { listSubscriptions, type ListOptions } from '@/domain/listing';
import { counted } from '@/domain/text';
import { useKeptState } from '@/hooks/useKeptState';
import { compareNames } from '@/utils/labels';
import { addSubscription } from '@/utils/navigation';
import { AppButton } from '../../button';
import { GlyphButton } from '../../button/GlyphButton';
import { Chip } from '../../chip';
import { SearchField } from '../../field/SearchField';
import { Column, Row, Spread } from '../../layout';
import { Message } from '../../notice/Message';
import { ListPage, Page } from '../../page';
import { AppText } from '../../text';
import { FilterSheet, NO_FILTERS } from './FilterSheet';
import { NoSubscriptions } from './NoSubscriptions';
import { SwipeRow } from './SwipeRow';
import { useArchiving } from './useArchiving';

const AT_FIRST: ListOptions = { ...NO_FILTERS, archived: false, search: '', sort: 'date' };

function NothingListed({ options, onClear }: { options: ListOptions; onClear?: () => void }): ReactNode {
  if (onClear) {
    return (
      <Message glyph="search" title="Nothing matches" text="Try another search, or fewer filters.">
        <AppButton label="Show all" look="soft" onPress={onClear} />
      </Message>
    );
  }
  return options.archived ? (
    <Message
      glyph="archive"
      title="Nothing is archived"
      text="When you cancel something, swipe it left to archive it. Its history is kept."
    />
  ) : (
    <Message
      glyph="archive"
      title="Everything is archived"
      text="Turn on Archived to see those, or add a new subscription."
    />
  );
}

export function SubscriptionList(): ReactNode {
  const { subscriptions, today } = useBook();
  const [options, setOptions] = useKeptState('options', AT_FIRST);
  const [filtering, setFiltering] = useState(false);
  const { toggle, question } = useArchiving();
  const entries = listSubscriptions(subscriptions, options, today, compareNames);
  const change = (changes: Partial<ListOptions>): void => setOptions({ ...options, ...changes });
  const filtered = options.need !== 'all' || options.categories.length > 0;

  if (subscriptions.length === 0) {
    return (
      <Page title="Subscriptions" onBack={null}>
        <NoSubscriptions text="Streaming, software, the gym, the rent: anything that comes round again." />
      </Page>
    );
  }
  return (
    <>
      <ListPage
        title="Subscriptions"
        onBack={null}
        action={<GlyphButton glyph="add" name="Add subscription" tone="onFill" onPress={addSubscription} />}
        items={entries}
        keyOf={({ item }) => item.id}
        drawItem={({ item, next }) => <SwipeRow item={item} next={next} onToggle={toggle} />}
        after={
          entries.length === 0 && (
            <NothingListed
              options={options}
              onClear={filtered || options.search ? () => change({ ...NO_FILTERS, search: '' }) : undefined}
            />
          )
        }
      >
        <Column gap={8}>
          <Row gap={8}>
            <SearchField label="Search" value={options.search} onChange={(search) => change({ search })} />
            <GlyphButton
              glyph="filter"
              name="Sort and filter"
              tone="ink"
              frame={filtered ? 'filled' : 'outlined'}
              onPress={() => setFiltering(true)}
            />
          </Row>
          <Spread>
            <AppText
              variant="label"
              tone="muted"
            >{`${counted(entries.length, 'subscription')}${filtered ? ', filtered' : ''}`}</AppText>
            <Chip
              role="switch"
              label="Archived"
              checked={options.archived}
              onPress={() => change({ archived: !options.archived })}
            />
          </Spread>
        </Column>
      </ListPage>
      {filtering && <FilterSheet options={options} onChange={change} onClose={() => setFiltering(false)} />}
      {question}
    </>
  );
}
