import { useState } from 'react';
import { useSelector } from 'react-redux';
import { MemberPickerSheet } from '../../components/MemberPickerSheet';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { StackHeader } from '../../components/ui/StackHeader';
import { TextButton } from '../../components/ui/TextButton';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatCount } from '../../lib/formatNumber';
import { selectMember } from '../../redux/sessionSlice';
import { commonStyles } from '../../styles/common';
import { ColumnMappingList } from './ColumnMappingList';
import { ImportPreviewList } from './ImportPreviewList';

export function ImportReviewStep({ file: { name, preview }, onChangeFile, onStart }) {
  const [owner, setOwner] = useState(useSelector(selectMember));
  const [columnMapping, setColumnMapping] = useState(preview.columnMapping);
  const ownerSheet = useDisclosure();
  useDiscardGuard(columnMapping !== preview.columnMapping);
  const rowCountText = formatCount(preview.rows.length, 'row');
  const canImport = 'address' in columnMapping || 'phone' in columnMapping;

  return (
    <ScrollScreen
      header={<StackHeader title="Review import" />}
      footer={
        <Button
          variant="accent"
          label={`Import ${rowCountText}`}
          disabled={!canImport}
          onPress={() => onStart({ columnMapping, ownerId: owner.id })}
          style={commonStyles.fill}
        />
      }
    >
      <ListGroup>
        <ListRow
          icon="document-text"
          tone="blue"
          title={name}
          subtitle={rowCountText}
          action={
            <TextButton label="Change" accessibilityLabel="Change file" onPress={onChangeFile} />
          }
        />
        <ListRow
          leading={<Avatar name={owner.displayName} />}
          title={owner.displayName}
          subtitle={
            'ownerEmail' in columnMapping
              ? 'Gets the leads whose rep isn’t on your team'
              : 'Gets the new leads'
          }
          accessibilityLabel={`Owner: ${owner.displayName}`}
          onPress={() => ownerSheet.open()}
        />
      </ListGroup>
      {canImport ? (
        <ImportPreviewList preview={preview} columnMapping={columnMapping} />
      ) : (
        <Banner icon="alert-circle-outline" message="Tap the column that holds the address." />
      )}
      {'phone' in columnMapping && !('smsConsent' in columnMapping) && (
        <AppText variant="secondary">
          “OK to text” starts off for these leads. Turn it on as each one agrees, or choose a column
          for it below.
        </AppText>
      )}
      <ColumnMappingList
        preview={preview}
        columnMapping={columnMapping}
        onChange={setColumnMapping}
      />
      <MemberPickerSheet
        visible={ownerSheet.visible}
        title="Who gets these leads?"
        selectedMemberId={owner.id}
        onSelect={setOwner}
        onClose={ownerSheet.close}
      />
    </ScrollScreen>
  );
}
