import type { ReactNode } from 'react';
import { useBook } from '@/context/book';
import { Column } from '../../layout';
import { AfterFirstPaint } from '../../layout/AfterFirstPaint';
import { Message } from '../../notice/Message';
import { Page } from '../../page';
import { NoSubscriptions } from '../subscriptions/NoSubscriptions';
import { CategoryBreakdown } from './CategoryBreakdown';
import { Findings } from './Findings';
import { IncomeAgainstSpending } from './IncomeAgainstSpending';
import { NeedSplit } from './NeedSplit';
import { TimelineSection } from './TimelineSection';
import { useTimeline } from './useTimeline';
import { WhatIfButton } from './WhatIfButton';

function NothingPaid(): ReactNode {
  const { overview, money } = useBook();
  return overview.trials.length > 0 ? (
    <Message
      glyph="hourglass"
      hue="warn"
      title="Only trials so far"
      text={`A trial joins the breakdown once it ends: ${money.signed(overview.trialsAdd)} a month when trials end. The timeline shows when.`}
    />
  ) : (
    <Message
      glyph="archive"
      title="Everything is archived"
      text="Archived subscriptions count only in history. The timeline shows what they cost."
    />
  );
}

function OverTime(): ReactNode {
  const months = useTimeline();
  return (
    <>
      <TimelineSection months={months} />
      {months && <Findings months={months} />}
    </>
  );
}

export function Analytics(): ReactNode {
  const { subscriptions, overview } = useBook();
  return (
    <Page title="Analytics" onBack={null}>
      {subscriptions.length === 0 ? (
        <NoSubscriptions text="Add one, and this screen shows where your money goes, and when." />
      ) : (
        <Column gap={28}>
          {overview.paying.length > 0 ? <CategoryBreakdown /> : <NothingPaid />}
          <AfterFirstPaint>
            <OverTime />
            <NeedSplit items={overview.paying}>
              {overview.paying.some((item) => !item.essential) && <WhatIfButton />}
            </NeedSplit>
            <IncomeAgainstSpending />
          </AfterFirstPaint>
        </Column>
      )}
    </Page>
  );
}
