import { ImportExportScreen } from './ImportExportScreen';
import { ImportLeadsScreen } from './ImportLeadsScreen';

export const importExportRoutes = [
  { name: 'ImportExport', component: ImportExportScreen },
  { name: 'ImportLeads', component: ImportLeadsScreen, isManagerOnly: true },
];
