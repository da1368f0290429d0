export interface NotificationTables {
  pushTokens: { sessionId: string; value: string };
}
