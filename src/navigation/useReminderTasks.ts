export function useReminderTasks(): void {}
