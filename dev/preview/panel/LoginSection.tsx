import { TEST_LOGINS, TEST_PASSWORD } from '../../seed/testLogins';
import type { PhoneControls } from '../phone/previewServices';
import { ActionButton } from './controls';

export function LoginSection({ phone }: { phone: PhoneControls }) {
  return (
    <section>
      <h2>Test logins</h2>
      {TEST_LOGINS.map(({ name, email, description }) => (
        <ActionButton
          key={email}
          label={name}
          detail={description}
          onClick={() => phone.signIn(email, TEST_PASSWORD)}
        />
      ))}
    </section>
  );
}
