import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useDisclosure } from '../hooks/useDisclosure';
import { useExternalApps } from '../hooks/useExternalApps';
import { useLead } from '../hooks/useLead';
import { LeadPickerSheet } from './LeadPickerSheet';
import { LeadRow } from './LeadRow';
import { FieldMessage } from './ui/FieldMessage';
import { IconButton } from './ui/IconButton';
import { ListGroup } from './ui/ListGroup';
import { ListRow } from './ui/ListRow';

/** The `leadId` field of a form. With `isFixed`, it links to the lead instead of changing it. */
export function LeadField({ control, isOptional = false, isFixed = false }) {
  const navigation = useNavigation();
  const route = useRoute();
  const { field, fieldState } = useController({ control, name: 'leadId' });
  const { lead, error } = useLead(field.value);
  const picker = useDisclosure();
  const openPicker = () => picker.open();
  // A lead that merged into a teammate's cannot be read, but its id still reaches that teammate.
  const placeholder = field.value
    ? { icon: 'person', title: 'Selected lead', subtitle: error?.message }
    : {
        icon: 'person-add',
        title: 'Choose a lead',
        subtitle: isOptional ? 'Optional' : 'Who are you visiting?',
      };

  // The lead form returns to this route with the id of the lead that it added.
  const addedLeadId = route.params?.addedLeadId;
  const { onChange } = field;
  useEffect(() => {
    if (addedLeadId) onChange(addedLeadId);
  }, [addedLeadId, onChange]);

  function addLead() {
    picker.close();
    navigation.navigate('LeadForm', { returnRouteName: route.name });
  }

  function selectLead(leadId) {
    picker.close();
    onChange(leadId);
  }

  if (isFixed) {
    return lead ? <LeadLink lead={lead} /> : null;
  }
  return (
    <>
      <ListGroup>
        {lead ? (
          <LeadRow lead={lead} onPress={openPicker} />
        ) : (
          <ListRow {...placeholder} onPress={openPicker} />
        )}
      </ListGroup>
      <FieldMessage error={fieldState.error?.message} />
      <LeadPickerSheet
        visible={picker.visible}
        canClear={isOptional && Boolean(field.value)}
        onSelect={selectLead}
        onAddLead={addLead}
        onClose={picker.close}
      />
    </>
  );
}

function LeadLink({ lead }) {
  const navigation = useNavigation();
  const { openDialer } = useExternalApps();

  return (
    <ListGroup>
      <LeadRow
        lead={lead}
        onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })}
        action={
          lead.phone && (
            <IconButton
              icon="call"
              label="Call"
              variant="tinted"
              onPress={() => openDialer(lead.phone)}
            />
          )
        }
      />
    </ListGroup>
  );
}
