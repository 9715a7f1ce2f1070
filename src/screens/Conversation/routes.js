import { ConversationScreen } from './ConversationScreen';

export const conversationRoutes = [{ name: 'Conversation', component: ConversationScreen }];
