import { useSelector } from 'react-redux';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StackHeader } from '../../components/ui/StackHeader';
import { selectIsManager } from '../../redux/sessionSlice';
import { ExportSection } from './ExportSection';

export function ImportExportScreen({ navigation }) {
  const isManager = useSelector(selectIsManager);

  return (
    <ScrollScreen header={<StackHeader title={isManager ? 'Import and export' : 'Export'} />}>
      <OfflineBanner />
      {isManager && (
        <>
          <SectionHeader title="Import" />
          <ListGroup>
            <ListRow
              icon="cloud-upload"
              tone="lime"
              title="Import leads"
              subtitle="From your last app or a spreadsheet"
              onPress={() => navigation.navigate('ImportLeads')}
            />
          </ListGroup>
        </>
      )}
      <ExportSection canExportTeam={isManager} />
    </ScrollScreen>
  );
}
