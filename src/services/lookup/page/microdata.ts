import { isVideoObjectType } from './videoObject';

type Property = [name: string, value: string];

export interface MicrodataCollector {
  /** The properties of each VideoObject item, in document order. */
  readonly videoItems: Property[][];
  isInsideVideoItem(): boolean;
  openElement(attributes: Record<string, string>, depth: number): void;
  addText(text: string): void;
  closeElement(depth: number): void;
}

/** Collects VideoObject items from parser events. depth is that of the element itself. */
export function createMicrodataCollector(): MicrodataCollector {
  const videoItems: Property[][] = [];
  // properties is null in an item of another type, whose name is not the video's.
  const scopes: { depth: number; properties: Property[] | null }[] = [];
  let textProperty: { depth: number; property: Property } | null = null;

  function addProperties(
    properties: Property[],
    attributes: Record<string, string>,
    depth: number,
  ): void {
    const { itemprop = '', content, href, src, datetime } = attributes;
    const value = content ?? href ?? src ?? datetime;
    for (const name of itemprop.trim().split(/\s+/)) {
      const property: Property = [name, value ?? ''];
      properties.push(property);
      if (value === undefined) {
        textProperty ??= { depth, property };
      }
    }
  }

  return {
    videoItems,
    isInsideVideoItem: () => scopes.some(scope => scope.properties),
    openElement(attributes, depth) {
      if (attributes.itemscope !== undefined || attributes.itemtype) {
        const properties = isVideoObjectType(attributes.itemtype) ? [] : null;
        scopes.push({ depth, properties });
        if (properties) {
          videoItems.push(properties);
        }
      } else if (attributes.itemprop) {
        const properties = scopes[scopes.length - 1]?.properties;
        if (properties) {
          addProperties(properties, attributes, depth);
        }
      }
    },
    addText(text) {
      if (textProperty) {
        textProperty.property[1] += text;
      }
    },
    closeElement(depth) {
      if (textProperty?.depth === depth) {
        textProperty = null;
      }
      if (scopes[scopes.length - 1]?.depth === depth) {
        scopes.pop();
      }
    },
  };
}
