export { createAppointment, updateAppointment } from './appointmentWrites';
export { createDoNotKnockAddress, deleteDoNotKnockAddress } from './doNotKnockWrites';
export { createKnock, deleteKnock } from './knockWrites';
export { createLead, createLeadNote, deleteLead, updateLead, updateLeadStage } from './leadWrites';
export { markNotificationsRead } from './notificationWrites';
export { createTask, deleteTask, updateTask } from './taskWrites';
