export const DOCUMENT_KEY = 'evenfall/document';
export const ENTITLEMENT_KEY = 'evenfall/entitlement';
