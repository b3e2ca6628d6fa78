export * from './components/CodeForm';
export * from './components/ConsentNotice';
export * from './components/EmailForm';
export * from './components/LanguageButton';
export * from './components/LegalLinks';
export * from './components/SignInHero';
