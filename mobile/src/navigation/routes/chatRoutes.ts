export type ChatRoutes = {
  Thread: { chatId: string };
};
