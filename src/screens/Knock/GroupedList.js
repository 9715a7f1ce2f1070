import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { ListGroup } from '../../components/ui/ListGroup';
import { PagedList } from '../../components/ui/PagedList';
import { Touchable } from '../../components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { commonStyles } from '../../styles/common';

/**
 * A virtualized list of collapsible `groups`, each `{title, summary, rows}`. Every row has an
 * `id`. Only the first group starts expanded, because a month has hundreds of rows.
 */
export function GroupedList({ groups, renderRow, ...listProps }) {
  const [isExpandedByTitle, setIsExpandedByTitle] = useState({});

  const items = groups.flatMap((group, groupIndex) => {
    const isExpanded = isExpandedByTitle[group.title] ?? groupIndex === 0;
    const visibleRows = isExpanded ? group.rows : [];
    return [
      { id: `heading-${group.rows[0].id}`, type: 'heading', group, isExpanded },
      ...visibleRows.map((row, index) => ({ id: row.id, type: 'row', group, index })),
    ];
  });

  function renderItem({ item: { type, group, index, isExpanded } }) {
    if (type === 'row') {
      return <ListGroup>{renderRow(group.rows[index], index, group.rows)}</ListGroup>;
    }
    const toggleGroup = () =>
      setIsExpandedByTitle({ ...isExpandedByTitle, [group.title]: !isExpanded });
    return <GroupHeading group={group} isExpanded={isExpanded} onPress={toggleGroup} />;
  }

  return (
    <PagedList
      items={items}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      {...listProps}
    />
  );
}

function GroupHeading({ group: { title, summary }, isExpanded, onPress }) {
  return (
    <Touchable
      accessibilityLabel={`${title}, ${summary}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[commonStyles.row, styles.heading]}
    >
      <AppText variant="button" numberOfLines={2} style={commonStyles.fill}>
        {title}
      </AppText>
      <AppText variant="secondary">{summary}</AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xs },
});
