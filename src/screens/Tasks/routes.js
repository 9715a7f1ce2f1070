import { TaskFormScreen } from './TaskFormScreen';
import { TasksScreen } from './TasksScreen';

export const tasksRoutes = [
  { name: 'Tasks', component: TasksScreen },
  { name: 'TaskForm', component: TaskFormScreen, isModal: true },
];
