export type ChatRoutes = {
  Thread: { chatId: string };
  GroupDetails: { chatId: string };
  NewPoll: { chatId: string };
};
