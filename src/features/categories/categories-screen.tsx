import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { Button } from '../../components/button';
import { FormScreen } from '../../components/form-screen';
import { ListGroup } from '../../components/list-group';
import { QueryContent } from '../../components/query-content';
import { SegmentedControl } from '../../components/segmented-control';
import type { Kind } from '../../lib/records';
import { useCategoryIndexQuery } from '../../queries/category-index';
import { durations } from '../../theme';
import { CategoryRow } from './category-row';

const KIND_OPTIONS = [
  { value: 'expense', label: 'Expenses' },
  { value: 'income', label: 'Income' },
] as const;

const REORDER_TRANSITION = LinearTransition.duration(durations.short);

export function CategoriesScreen(): ReactElement {
  const query = useCategoryIndexQuery();
  const [kind, setKind] = useState<Kind>('expense');
  const [isReordering, setIsReordering] = useState(false);

  return (
    <FormScreen
      title="Categories"
      headerRight={
        query.data && (
          <Button
            variant="text"
            label={isReordering ? 'Done' : 'Reorder'}
            onPress={() => setIsReordering(!isReordering)}
          />
        )
      }
      footer={
        query.data && (
          <Button
            icon={Plus}
            label="Add category"
            onPress={() =>
              router.push({ pathname: '/edit/category', params: { kind } })
            }
          />
        )
      }
    >
      <SegmentedControl
        label="Kind"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
      />
      <QueryContent query={query}>
        {(index) =>
          index.listTopLevelCategories(kind).map((parent) => (
            <Animated.View
              key={`${kind}/${parent.id}`}
              layout={REORDER_TRANSITION}
            >
              <ListGroup>
                {[parent, ...index.listSubcategories(parent.id)].map(
                  (category) => (
                    <CategoryRow
                      key={category.id}
                      index={index}
                      category={category}
                      isReordering={isReordering}
                    />
                  ),
                )}
              </ListGroup>
            </Animated.View>
          ))
        }
      </QueryContent>
    </FormScreen>
  );
}
