import { replaceEqualDeep } from '@tanstack/react-query';
import {
  endAt,
  limit,
  onSnapshot,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
  type Unsubscribe,
} from 'firebase/firestore';

import type { LiveObserver, LiveQuery, LiveSource } from './live-source';

export interface ListData<Item> {
  items: Item[];
  hasMore: boolean;
  isLoadingMore: boolean;
}

interface Page<Item> {
  startAfterDocument: QueryDocumentSnapshot<Item> | null;
  /** Null for the last page, which ends at the page size instead. */
  endAtDocument: QueryDocumentSnapshot<Item> | null;
  /** Null until the server has answered. */
  documents: QueryDocumentSnapshot<Item>[] | null;
  unsubscribe?: Unsubscribe;
}

/**
 * Listens to a query with one listener per page. Each page ends at the document after which the
 * next one starts, so insertions and deletions leave no gap, and a further page costs the same
 * number of reads however many are loaded.
 */
class PagedSource<Item> implements LiveSource {
  private lastPage: Page<Item> = { startAfterDocument: null, endAtDocument: null, documents: null };
  private readonly pages = [this.lastPage];
  private itemsById = new Map<string, Item>();
  private readonly itemsByDocument = new WeakMap<QueryDocumentSnapshot<Item>, Item>();

  constructor(
    private readonly baseQuery: Query<Item>,
    private readonly pageSize: number,
    private readonly observer: LiveObserver<ListData<Item>>,
  ) {}

  start(): void {
    this.pages.forEach((page) => this.listenToPage(page));
  }

  stop(): void {
    this.pages.forEach((page) => page.unsubscribe?.());
  }

  loadMore(): void {
    const fullPage = this.lastPage;
    const boundary = fullPage.documents?.[this.pageSize - 1];
    if (!boundary) {
      return;
    }
    fullPage.endAtDocument = boundary;
    this.lastPage = { startAfterDocument: boundary, endAtDocument: null, documents: null };
    this.pages.push(this.lastPage);
    this.listenToPage(fullPage);
    this.listenToPage(this.lastPage);
    this.publishItems();
  }

  private listenToPage(page: Page<Item>): void {
    page.unsubscribe?.();
    page.unsubscribe = onSnapshot(
      query(
        this.baseQuery,
        ...(page.startAfterDocument ? [startAfter(page.startAfterDocument)] : []),
        page.endAtDocument ? endAt(page.endAtDocument) : limit(this.pageSize),
      ),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.metadata.fromCache) {
          this.observer.onUnconfirmed();
          return;
        }
        page.documents = snapshot.docs;
        this.publishItems();
      },
      this.observer.onError,
    );
  }

  /** An unchanged item keeps its identity, so that its row does not render again. */
  private getItem(document: QueryDocumentSnapshot<Item>): Item {
    const item =
      this.itemsByDocument.get(document) ??
      replaceEqualDeep(this.itemsById.get(document.id), document.data());
    this.itemsByDocument.set(document, item);
    return item;
  }

  private publishItems(): void {
    // The map also removes the duplicate of a document that is moving between two pages.
    const documents = this.pages.flatMap((page) => page.documents ?? []);
    this.itemsById = new Map(documents.map((document) => [document.id, this.getItem(document)]));
    const isLoadingMore = this.lastPage.documents === null;
    this.observer.onData({
      items: [...this.itemsById.values()],
      hasMore: isLoadingMore || this.lastPage.documents?.length === this.pageSize,
      isLoadingMore,
    });
  }
}

/** `baseQuery` must have no limit and no cursor. */
export function createLiveList<Item>(
  baseQuery: Query<Item>,
  pageSize: number,
): LiveQuery<ListData<Item>> {
  return {
    deniedData: { items: [], hasMore: false, isLoadingMore: false },
    createSource: (observer) => new PagedSource(baseQuery, pageSize, observer),
  };
}
