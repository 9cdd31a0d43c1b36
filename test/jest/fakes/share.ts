export const shared: { url: string; type: string }[] = [];

export default {
  async open({ url, type }: { url: string; type: string }) {
    shared.push({ url, type });
    return { success: true };
  },
};
