export const LogNotices = () => null;
