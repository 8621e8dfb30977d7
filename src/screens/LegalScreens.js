import { useTranslation } from 'react-i18next';
import { Header, InfoCard, Screen, ScreenBody } from '../components/index.js';

function LegalScreen({ pageName }) {
  const { t } = useTranslation();
  const { title, sections } = t(pageName, { returnObjects: true });
  return (
    <Screen>
      <Header title={title} />
      <ScreenBody>
        {sections.map((section) => (
          <InfoCard key={section.title} {...section} />
        ))}
      </ScreenBody>
    </Screen>
  );
}

export const PrivacyScreen = () => <LegalScreen pageName="privacy" />;
export const TermsScreen = () => <LegalScreen pageName="terms" />;
