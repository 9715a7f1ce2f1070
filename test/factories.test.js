import { components } from '../server/openapi.json';
import * as calls from './callFactories';
import * as dashboard from './dashboardFactories';
import * as records from './factories';
import * as messaging from './messagingFactories';
import * as team from './teamFactories';

// The fake API serves these records, so a field that the server lacks would pass every screen test.
it.each([
  ['AppointmentResponse', records.buildAppointment],
  ['CallAgentResponse', calls.buildCallAgentConfig],
  ['CallResponse', calls.buildCall],
  ['CapabilitiesResponse', records.buildCapabilities],
  ['CommissionLine', dashboard.buildCommissionLine],
  ['CommissionStatementResponse', dashboard.buildCommissionStatement],
  ['DashboardResponse', dashboard.buildDashboard],
  ['DoNotKnockAddressResponse', records.buildDoNotKnockAddress],
  ['EnrollmentResponse', messaging.buildEnrollment],
  ['InviteResponse', team.buildInvite],
  ['KnockResponse', records.buildKnock],
  ['LeadResponse', records.buildLead],
  ['MessageResponse', messaging.buildMessage],
  ['NotificationResponse', records.buildNotification],
  ['ProfileResponse', records.buildMember],
  ['RepMetrics', dashboard.buildRepMetrics],
  ['SequenceResponse', messaging.buildSequence],
  ['StepResponse', messaging.buildStep],
  ['SyncResponse', records.buildSyncPage],
  ['TaskResponse', records.buildTask],
  ['TeamOverviewResponse', team.buildTeamOverview],
  ['TeamResponse', records.buildTeam],
])('builds only the fields of %s', (schemaName, buildRecord) => {
  const { properties } = components.schemas[schemaName];

  expect(Object.keys(buildRecord()).filter((name) => !(name in properties))).toEqual([]);
});
