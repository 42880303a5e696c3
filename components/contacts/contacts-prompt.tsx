import { Banner } from "@/components/ui/banner";
import { useContactsPrompt } from "@/hooks/use-contacts-prompt";

/** Says why names are missing, with the button that brings them back. It draws nothing when all is well. */
export function ContactsPrompt({ className }: { className?: string }) {
  const prompt = useContactsPrompt();
  if (!prompt) return null;
  return (
    <Banner icon="contacts" tone="primary" message={prompt.message} action={prompt.action} className={className} />
  );
}
