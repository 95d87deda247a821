import type { TextFile } from '@/lib/services/sharing';

const PANEL_STYLE = `box-sizing: border-box; width: min(440px, 92vw); padding: 8px 24px 24px;
  border: 0; border-radius: 16px; color-scheme: light dark; font: 15px/1.4 system-ui, sans-serif;
  white-space: pre-wrap; overflow-wrap: anywhere;`;

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  textContent: string,
  style = '',
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.textContent = textContent;
  element.style.cssText = style;
  return element;
}

function createDownloadLink({ name, mimeType, text }: TextFile): HTMLAnchorElement {
  const link = createElement('a', name, 'display: block; padding: 12px 0;');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  return link;
}

/** Shows what a phone would hand to another app. Resolves when the panel is closed. */
export function showPanel(title: string, paragraphs: string[], files: TextFile[]): Promise<void> {
  const panel = createElement('dialog', '', PANEL_STYLE);
  const links = files.map(createDownloadLink);
  const closeButton = createElement('button', 'Done', 'width: 100%; height: 48px; font: inherit;');
  closeButton.onclick = () => panel.close();
  panel.ariaLabel = title;
  panel.append(
    createElement('h3', `${title} (preview)`),
    ...paragraphs.map((paragraph) => createElement('p', paragraph)),
    ...links,
    closeButton,
  );
  document.body.append(panel);
  panel.showModal();

  return new Promise((resolve) => {
    panel.onclose = () => {
      for (const link of links) URL.revokeObjectURL(link.href);
      panel.remove();
      resolve();
    };
  });
}
