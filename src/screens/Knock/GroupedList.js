import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { ListGroup } from '../../components/ui/ListGroup';
import { PagedList } from '../../components/ui/PagedList';
import { SPACING } from '../../constants/theme';
import { commonStyles } from '../../styles/common';

/** A virtualized list of `groups`, each `{title, summary, rows}`. Every row has an `id`. */
export function GroupedList({ groups, renderRow, ...listProps }) {
  const items = groups.flatMap((group) => [
    { id: `heading-${group.rows[0].id}`, type: 'heading', group },
    ...group.rows.map((row, index) => ({ id: row.id, type: 'row', group, index })),
  ]);

  function renderItem({ item: { type, group, index } }) {
    if (type === 'heading') {
      return <GroupHeading title={group.title} summary={group.summary} />;
    }
    return <ListGroup>{renderRow(group.rows[index], index, group.rows)}</ListGroup>;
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

function GroupHeading({ title, summary }) {
  return (
    <View style={[commonStyles.rowBetween, styles.heading]}>
      <AppText role="heading" variant="label" numberOfLines={2} style={commonStyles.shrink}>
        {title}
      </AppText>
      <AppText variant="secondary">{summary}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xs },
});
