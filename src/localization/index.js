export * from './dateFormats';
export * from './errorMessages';
export * from './i18n';
export * from './inputFormats';
export * from './numberFormats';
export * from './textFormats';
