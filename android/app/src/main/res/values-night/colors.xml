<resources>
    <color name="control">#8DB7F7</color>
    <color name="page">#0A0F16</color>
</resources>
