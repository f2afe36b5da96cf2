<resources>
    <color name="primary">#247ba0</color>
    <color name="workspace">#ecf0f1</color>
</resources>
