/** The reasons that iOS shows in its permission prompts. app.config.ts writes them into the native project. */
export const iosPermissionTexts = {
  en: {
    NSCameraUsageDescription: 'Dockbeam uses the camera to scan barcodes.',
    NSLocalNetworkUsageDescription: 'Dockbeam connects to your company’s Dockbeam server on this network.',
  },
  de: {
    NSCameraUsageDescription: 'Dockbeam nutzt die Kamera zum Scannen von Barcodes.',
    NSLocalNetworkUsageDescription: 'Dockbeam verbindet sich in diesem Netzwerk mit dem Server Ihrer Firma.',
  },
  es: {
    NSCameraUsageDescription: 'Dockbeam usa la cámara para escanear códigos de barras.',
    NSLocalNetworkUsageDescription: 'Dockbeam se conecta al servidor de tu empresa en esta red.',
  },
  nl: {
    NSCameraUsageDescription: 'Dockbeam gebruikt de camera om barcodes te scannen.',
    NSLocalNetworkUsageDescription: 'Dockbeam maakt op dit netwerk verbinding met de server van je bedrijf.',
  },
};
