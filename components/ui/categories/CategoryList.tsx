import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useBook } from '@/context/book';
import { counted } from '@/domain/text';
import { AppButton } from '../../button';
import { Message } from '../../notice/Message';
import { ListPage } from '../../page';
import { ItemCard } from '../subscriptions/ItemCard';

export function CategoryList(): ReactNode {
  const { categories, subscriptions } = useBook();
  return (
    <ListPage
      title="Categories"
      items={categories}
      keyOf={({ id }) => id}
      drawItem={({ id, name, colour, builtIn }) => (
        <ItemCard
          name={name}
          colour={colour}
          detail={counted(subscriptions.filter((item) => item.categoryId === id).length, 'subscription')}
          amount=""
          when={builtIn ? 'Built in' : ''}
          onPress={() => router.push(`/categories/${id}`)}
        />
      )}
      footer={<AppButton label="Add category" glyph="add" onPress={() => router.push('/categories/new')} />}
    >
      {categories.length === 0 && (
        <Message
          glyph="pricetags"
          title="No categories"
          text="Add some, and Analytics shows what each one costs."
        />
      )}
    </ListPage>
  );
}
