import { formatNumber } from '../lib/formatNumber';
import { joinDetails } from '../lib/formatText';
import { PagedList } from './ui/PagedList';
import { SectionHeader } from './ui/SectionHeader';

function flattenSections(sections) {
  return sections
    .filter(({ items }) => items.length > 0)
    .flatMap(({ title, items }) => [
      { id: title, heading: joinDetails([title, formatNumber(items.length)]) },
      ...items,
    ]);
}

/** A PagedList of the non-empty `sections`. Each one is `{title, items}`. */
export function SectionedList({ sections, renderItem, ...listProps }) {
  return (
    <PagedList
      items={flattenSections(sections)}
      getItemType={(item) => (item.heading ? 'heading' : 'item')}
      renderItem={({ item }) =>
        item.heading ? <SectionHeader title={item.heading} /> : renderItem(item)
      }
      {...listProps}
    />
  );
}
