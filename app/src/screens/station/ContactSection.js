export const ContactSection = () => null;
