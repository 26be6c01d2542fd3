/**
 * The records that a complete read has met, as 8 bytes each. Marking a million unchanged rows in the
 * database would cost more than the read. Two keys that collide keep a record; they never drop one.
 */
export class Seen {
  private keys = new Float64Array(1024);
  private size = 0;
  private sorted = true;

  add(key: number): void {
    if (this.size === this.keys.length) {
      const larger = new Float64Array(this.size * 2);
      larger.set(this.keys);
      this.keys = larger;
    }
    this.keys[this.size++] = key;
    this.sorted = false;
  }

  has(key: number): boolean {
    if (!this.sorted) this.keys.subarray(0, this.size).sort();
    this.sorted = true;
    let [low, high] = [0, this.size];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.keys[middle] ?? key) < key) low = middle + 1;
      else high = middle;
    }
    return low < this.size && this.keys[low] === key;
  }
}

/** 48 bits of a derived id, plus a software id for a pair of asset and program. */
export function keyOf(id: string, softwareId = 0): number {
  return parseInt(id.slice(-12), 16) + softwareId;
}
